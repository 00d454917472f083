export { PostScreen as default } from '../../../../src/screens/PostScreen';
