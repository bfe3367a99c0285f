// What the app uses and Hermes lacks. An entry point imports this first.
import 'core-js/modules/es.array.to-sorted';
import 'react-native-get-random-values';
