import backup from '../en/backup.json';
import breeding from '../en/breeding.json';
import calendar from '../en/calendar.json';
import care from '../en/care.json';
import common from '../en/common.json';
import documents from '../en/documents.json';
import finances from '../en/finances.json';
import foaling from '../en/foaling.json';
import horses from '../en/horses.json';
import importer from '../en/importer.json';
import pedigree from '../en/pedigree.json';
import sales from '../en/sales.json';
import season from '../en/season.json';
import settings from '../en/settings.json';
import breeds from './breeds.json';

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
