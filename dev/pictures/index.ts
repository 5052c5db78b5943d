export { drawPicture } from './drawPicture';
export { picturesFor } from './picturesFor';
