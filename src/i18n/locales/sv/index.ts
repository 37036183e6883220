import backup from './backup.json';
import breeding from './breeding.json';
import breeds from './breeds.json';
import calendar from './calendar.json';
import care from './care.json';
import common from './common.json';
import documents from './documents.json';
import finances from './finances.json';
import foaling from './foaling.json';
import horses from './horses.json';
import importer from './importer.json';
import pedigree from './pedigree.json';
import sales from './sales.json';
import season from './season.json';
import settings from './settings.json';

export const resources = {
  backup,
  breeding,
  breeds,
  calendar,
  care,
  common,
  documents,
  finances,
  foaling,
  horses,
  importer,
  pedigree,
  sales,
  season,
  settings,
};
