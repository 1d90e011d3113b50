export { DealTools } from './DealTools';
export { RehabEditor } from './rehab/RehabEditor';
