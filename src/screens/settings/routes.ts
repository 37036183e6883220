export type SettingsRoutes = {
  StableProfileEditor: undefined;
};
