// One module, so that the gesture and animation libraries form one chunk that loads apart from every screen.
export { default as Sheet } from '@/components/ui/Sheet';
export { default as SwipeAway } from '@/components/ui/SwipeAway';
