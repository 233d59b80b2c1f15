export { expect } from '@playwright/test';
export { saveScreenshot } from './screenshot';
export { test } from './test';
