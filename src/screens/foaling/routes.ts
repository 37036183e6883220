export type FoalingRoutes = {
  Foaling: { foalingId: string };
  DiaryEntryEditor: { foalingId: string; entryId?: string; initialTime?: string };
};
