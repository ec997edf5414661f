/** The platform's way to give a web address to someone else. */
export interface LinkHandover {
  label: string;
  icon: 'share-outline' | 'copy-outline';
  pass(url: string): Promise<unknown>;
}
