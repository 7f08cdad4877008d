import common from './common.json';
import gettingExport from './gettingExport.json';
import history from './history.json';
import importing from './importing.json';
import tools from './tools.json';

export const pl = { ...common, ...gettingExport, ...history, ...importing, ...tools };
