import '../src/app/polyfills';
import { AppRegistry } from 'react-native';
import app from '../app.json';
import { App } from '../src/app/App';

AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
