export * from './record-document';
export * from './record-wording';
