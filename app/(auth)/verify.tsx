export { VerifyCodeScreen as default } from '../../src/screens/VerifyCodeScreen';
