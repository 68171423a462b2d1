import { regionFlag } from '@/lib/utils/regions';
import { searchRegions } from '@/lib/utils/regionSearch';

test('lists all 110 regions for an empty search', () => expect(searchRegions(' ')).toHaveLength(110));

test.each([
    ['jp', 'JP'],
    [' JAPAN ', 'JP'],
    ['in', 'IN'],
    ['turkiye', 'TR'],
    ['Turkey', 'TR'],
    ['U.K.', 'GB'],
    ['korea', 'KR'],
    ['日本', 'JP'],
    ['Deutschland', 'DE'],
    ['espana', 'ES'],
    ['한국', 'KR'],
    ['भारत', 'IN'],
    ['россия', 'RU'],
    ['السعودية', 'SA'],
    ['Suisse', 'CH'],
])('"%s" finds %s first', (query, code) => expect(searchRegions(query)[0].code).toBe(code));

test('finds nothing for a place without a chart', () => expect(searchRegions('Atlantis')).toEqual([]));

test('draws a flag from the code', () => expect(regionFlag('JP')).toBe('🇯🇵'));
