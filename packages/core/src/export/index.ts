export { serializeCsv } from './serialize-csv';
