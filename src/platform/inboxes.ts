import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** iOS puts its copy of a picked file into tmp/…-Inbox, and of an opened one there or into Documents/Inbox. */
const IN_AN_INBOX = /^\/(tmp|Documents\/Inbox)\/./;

/** iOS spells the same path with and without /private. */
function withoutPrivate(uri: string): string {
  return uri.replace('file:///private/', 'file:///');
}

/** The app's own folder, without a closing slash. */
function containerUri(): string {
  return withoutPrivate(Paths.document.uri).replace(/\/Documents(\/.*)?$/, '');
}

/** Whether this is a copy that iOS made for the app. Any other file is the user's, and is only ever read. */
export function isInboxCopy(uri: string): boolean {
  if (Platform.OS !== 'ios') {
    return false;
  }

  const container = containerUri();
  const file = withoutPrivate(new File(uri).uri);

  return file.startsWith(container) && IN_AN_INBOX.test(file.slice(container.length));
}

/** The copies that the app never got to take, since it was stopped first. */
export function listInboxCopies(): (File | Directory)[] {
  if (Platform.OS !== 'ios') {
    return [];
  }

  return ['tmp', 'Documents']
    .flatMap((parent) => new Directory(`${containerUri()}/${parent}`).list())
    .filter((item) => item instanceof Directory)
    .filter((folder) => folder.name.endsWith('Inbox'))
    .flatMap((inbox) => inbox.list());
}
