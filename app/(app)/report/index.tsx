export { ReportScreen as default } from '../../../src/screens/ReportScreen';
