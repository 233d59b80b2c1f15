// Hermes has no crypto.getRandomValues (ids, salts) and no Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
