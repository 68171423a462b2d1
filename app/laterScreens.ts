export { default as More } from '@/app/MoreStack';
export { default as Calculator } from '@/app/tabs/CalculatorScreen';
export { default as Keywords } from '@/app/tabs/KeywordsScreen';
export { default as Trends } from '@/app/tabs/TrendsScreen';
