export { parseAmount } from './input/amount';
export { parseLoginTarget } from './input/loginTarget';
export { parseQuery } from './search/text/parseQuery';
