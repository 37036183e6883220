export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  openDraft: (draft: MailDraft) => Promise<'opened' | 'unavailable'>;
}
