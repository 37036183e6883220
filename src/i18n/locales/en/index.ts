import breeding from './breeding.json';
import breeds from './breeds.json';
import common from './common.json';
import foaling from './foaling.json';
import horses from './horses.json';
import settings from './settings.json';

export const resources = {
  breeding,
  breeds,
  common,
  foaling,
  horses,
  settings,
};
