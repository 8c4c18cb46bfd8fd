import { TagsScreen } from '../../screens/tags/TagsScreen';
import { RecentlyDeletedScreen } from '../../screens/trash/RecentlyDeletedScreen';

export const JOURNAL_ROUTES = [
  { name: 'Tags', getComponent: () => TagsScreen },
  { name: 'RecentlyDeleted', getComponent: () => RecentlyDeletedScreen },
];
