export { VisualizerScreen as default } from '@/features/visualizer/visualizer-screen';
