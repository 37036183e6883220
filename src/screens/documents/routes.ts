export type DocumentsRoutes = {
  AttachmentEditor: { attachmentId: string };
};
