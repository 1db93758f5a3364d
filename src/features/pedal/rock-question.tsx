export { FolderQuestion as RockQuestion } from './folder-question';
