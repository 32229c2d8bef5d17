export { ModalFrame as BottomSheetFrame } from './modal-frame';
