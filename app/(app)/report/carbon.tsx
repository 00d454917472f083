export { CarbonReportScreen as default } from '../../../src/screens/CarbonReportScreen';
