export { PhotoViewerScreen as default } from '../../../../src/screens/PhotoViewerScreen';
