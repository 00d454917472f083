export { GradeScreen as default } from '../../src/screens/GradeScreen';
