export { DrawingScreen as default } from '@/features/drawing/drawing-screen';
