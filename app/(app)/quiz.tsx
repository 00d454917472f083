export { QuizScreen as default } from '../../src/screens/QuizScreen';
