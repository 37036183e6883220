export type PedigreeRoutes = {
  Pedigree: { horseId: string };
  /** `rankedMareId` is the mare of the stallion ranking that opened this screen. */
  MatingPlanner: { mareId?: string; stallionId?: string; rankedMareId?: string };
  GeneticTestsEditor: { horseId: string };
};
