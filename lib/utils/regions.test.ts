import { regionFlag, searchRegions } from '@/lib/utils/regions';

test('lists all 110 regions for an empty search', () => expect(searchRegions(' ')).toHaveLength(110));

test.each([
    ['jp', 'JP'],
    [' JAPAN ', 'JP'],
    ['in', 'IN'],
    ['turkiye', 'TR'],
    ['Turkey', 'TR'],
    ['U.K.', 'GB'],
    ['korea', 'KR'],
])('"%s" finds %s first', (query, code) => expect(searchRegions(query)[0].code).toBe(code));

test('finds nothing for a place without a chart', () => expect(searchRegions('Atlantis')).toEqual([]));

test('draws a flag from the code', () => expect(regionFlag('JP')).toBe('🇯🇵'));
