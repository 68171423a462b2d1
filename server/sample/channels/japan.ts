import type { ChannelSeed } from '@/server/sample/channels/seed.types';

export const JAPAN_CHANNELS: ChannelSeed[] = [
    {
        title: 'こむぎ日和',
        handle: '@こむぎ日和',
        about: 'おうちで作れるパンとお菓子のレシピを紹介しています。',
        categoryId: '26',
        subscribers: 573000,
        regions: 'JP',
        boilerplate: 'こむぎ日和, 簡単レシピ',
        videos: [
            ['こねずに作る、ふわふわミルク食パン', '12:06', 1648290, 'パン作り, 食パン, 手作りパン, 初心者, baking'],
            ['材料3つで濃厚バスクチーズケーキ', '2:35', 2903417, 'お菓子作り, チーズケーキ, スイーツ, shorts'],
            ['焼きたてメロンパンの作り方', '15:48', 812663, 'パン作り, メロンパン, 手作りパン, スイーツ'],
        ],
    },
    {
        title: 'ねこまたゲームズ',
        handle: '@nekomatagames',
        about: '毎日19時にゲーム実況を投稿中。',
        categoryId: '20',
        subscribers: 2410000,
        regions: 'JP',
        boilerplate: 'ねこまたゲームズ, ゲーム実況',
        videos: [
            ['【100日生活】無人島に巨大な城を建ててみた', '38:24', 2175908, 'サバイバル, 建築, 検証, gaming'],
            [
                '【新作】スターフォール・ハーバーを初見プレイ',
                '54:02',
                1093551,
                'starfall harbor, 新作ゲーム, 初見プレイ, gameplay',
            ],
            ['絶対に叫んではいけないホラーゲーム', '19:37', 1560284, 'ホラーゲーム, 初見プレイ, おもしろ'],
            ['【生配信】視聴者参加型の建築大会', 'live', 9315, '生配信, 建築, 参加型'],
        ],
    },
    {
        title: 'ドット工房',
        handle: '@dotkobo',
        about: '攻略と小ネタをわかりやすく解説します。',
        categoryId: '20',
        subscribers: 688000,
        regions: 'JP',
        boilerplate: 'ドット工房, ゲーム実況',
        videos: [
            ['知らないと損する序盤の小ネタ15選', '13:29', 947126, 'starfall harbor, 攻略, 新作ゲーム, 初心者'],
            ['1分でわかる和風建築のコツ', '0:57', 3324870, '建築, サバイバル, 初心者, shorts'],
        ],
    },
    {
        title: '夜明けのソーダ',
        handle: '@yoakenosoda',
        about: '4人組バンド、夜明けのソーダの公式チャンネル。',
        categoryId: '10',
        subscribers: 1870000,
        regions: 'JP',
        boilerplate: '夜明けのソーダ, j-pop',
        videos: [
            [
                '夜明けのソーダ「群青ステーション」Music Video',
                '4:05',
                9841275,
                '群青ステーション, music video, 新曲, アニメ',
            ],
            ['夜明けのソーダ「花火のあと」Live', '5:12', 2467039, '花火のあと, live music, 新曲'],
        ],
    },
    {
        title: 'のんびり鉄道旅',
        handle: '@nonbiritetsudo',
        about: 'ローカル線と駅弁の旅の記録。',
        categoryId: '24',
        subscribers: 935000,
        regions: 'JP',
        boilerplate: 'のんびり鉄道旅, vlog',
        videos: [
            ['始発から終電までで、どこまで行ける？', '31:45', 1732468, '旅行, 検証, 鉄道, challenge'],
            ['北海道の駅弁を全部食べてみた', '22:10', 1185093, '旅行, グルメ, 駅弁, おもしろ'],
        ],
    },
];
