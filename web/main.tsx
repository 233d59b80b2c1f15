import '../src/app/polyfills';
import { AppRegistry } from 'react-native';
import app from '../app.json';
import { App } from '../src/app/App';
import { i18n } from '../src/locales';

// Screen readers choose their voice by it, and browsers their Japanese glyphs.
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
