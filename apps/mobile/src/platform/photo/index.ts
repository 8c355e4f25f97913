export { hasCamera, pickPhoto, watchPastedPhotos } from './pick';
export { avatarPhoto, nudgePhoto, type Photo, type PhotoShape, type PhotoSource } from './shape';
