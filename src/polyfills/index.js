// React Native's URL reads the host of `http://example.com/@192.168.1.2` as
// 192.168.1.2, which would defeat the private-address check.
import 'react-native-url-polyfill/auto';
// Without Intl.PluralRules, i18next applies English plurals to every language.
import 'intl-pluralrules';
import './abortSignal';
