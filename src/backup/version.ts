export const BACKUP_VERSION = 1;
