export { SkiaDrawing as Drawing } from './SkiaDrawing';
