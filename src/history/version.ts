/**
 * Raise this with any change to what the rules conclude. A database that was judged by another version is
 * replayed when it is opened.
 */
export const RULES_VERSION = 2;
