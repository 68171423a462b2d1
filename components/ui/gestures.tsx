// The parts that need the gesture and animation libraries. A browser fetches them late.
export { default as Sheet } from '@/components/ui/Sheet';
export { default as SwipeAway } from '@/components/ui/SwipeAway';
