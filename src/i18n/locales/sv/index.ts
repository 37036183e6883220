import breeding from '../en/breeding.json';
import common from '../en/common.json';
import foaling from '../en/foaling.json';
import horses from '../en/horses.json';
import settings from '../en/settings.json';
import breeds from './breeds.json';

export const resources = {
  breeding,
  breeds,
  common,
  foaling,
  horses,
  settings,
};
