export { WelcomeScreen as default } from '../../src/screens/WelcomeScreen';
