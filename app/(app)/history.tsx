export { HistoryScreen as default } from '../../src/screens/HistoryScreen';
