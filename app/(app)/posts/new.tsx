export { PostEditorScreen as default } from '../../../src/screens/PostEditorScreen';
