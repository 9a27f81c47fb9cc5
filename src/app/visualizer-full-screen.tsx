export { FullScreenVisualizerScreen as default } from '@/features/visualizer/full-screen-visualizer-screen';
