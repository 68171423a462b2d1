import type { ChannelSeed } from '@/server/sample/channels/seed.types';

const SOURDOUGH_DESCRIPTION = `A crackly, open-crumbed loaf with one bowl, four ingredients and about 20 minutes of work. No mixer and no kneading.

You need
500 g bread flour
360 g water
100 g active starter
10 g salt

0:00 The loaf
1:10 Is your starter ready?
3:25 Mixing and folding
7:40 Shaping
10:15 Scoring and baking
13:05 The crumb

#sourdough #baking #homemadebread`;

export const KITCHEN_CHANNELS: ChannelSeed[] = [
    {
        title: 'Crumb & Kettle',
        handle: '@crumbandkettle',
        about: 'Bread, pastry and the occasional disaster, from a very small kitchen. A new bake every Thursday.',
        categoryId: '26',
        subscribers: 842000,
        regions: 'US GB CA DE IN',
        boilerplate: 'crumb and kettle, baking, home baking',
        videos: [
            [
                'Sourdough Bread for Beginners: No Mixer, No Fuss',
                '14:32',
                1284503,
                'sourdough, sourdough bread, sourdough for beginners, bread recipe, sourdough starter, no knead bread, dutch oven bread, artisan bread, bread baking, how to score bread, baking tips, baking for beginners',
                { id: 'sampleBread', description: SOURDOUGH_DESCRIPTION },
            ],
            [
                'Flaky Croissants at Home, Step by Step',
                '21:08',
                693210,
                'croissants, french pastry, laminated dough, butter, pastry, viennoiserie, puff pastry, weekend baking, baking tips, breakfast',
            ],
            [
                'The Windowpane Test in 40 Seconds',
                '0:41',
                2410877,
                'shorts, bread baking, gluten, kneading, baking tips, dough',
                { id: 'sampleShort' },
            ],
            [
                'Overnight Focaccia with Rosemary and Sea Salt',
                '9:47',
                458932,
                'focaccia, no knead bread, bread recipe, italian bread, olive oil, easy baking, overnight dough',
            ],
            ['A Quiet Morning in the Bakery', '26:15', 88214, '', { id: 'sampleNoTag' }],
        ],
    },
    {
        title: 'The Sunday Oven',
        handle: '@thesundayoven',
        about: 'Cakes and puddings for slow weekends, tested until they cannot go wrong.',
        categoryId: '26',
        subscribers: 1260000,
        regions: 'US GB CA',
        boilerplate: 'the sunday oven, baking, baking recipes',
        videos: [
            [
                'The Only Chocolate Cake Recipe You Need',
                '11:54',
                3120448,
                'chocolate cake, cake recipe, easy baking, birthday cake, cake decorating, buttercream, ganache, dessert recipes, baking for beginners',
            ],
            [
                '7 Baking Mistakes That Ruin Your Cakes',
                '13:20',
                1874300,
                'baking mistakes, baking tips, cake recipe, baking science, sponge cake, oven temperature',
            ],
            [
                'Soft Cinnamon Rolls, Better Than the Bakery',
                '16:02',
                954120,
                'cinnamon rolls, brioche, weekend baking, cream cheese frosting, brunch, home baking',
            ],
            [
                'Lemon Drizzle in One Bowl',
                '2:38',
                612775,
                'lemon drizzle, one bowl cake, easy baking, loaf cake, afternoon tea, shorts',
            ],
            [
                'Early Look: Holiday Cookie Box',
                '18:44',
                null,
                'holiday baking, cookie box, gingerbread, shortbread, sugar cookies, royal icing, edible gifts',
                { id: 'sampleNoCnt' },
            ],
        ],
    },
    {
        title: 'Flour Lab',
        handle: '@flourlab',
        about: 'One variable at a time: what really happens inside your oven.',
        categoryId: '28',
        subscribers: null,
        regions: 'US GB CA DE JP',
        boilerplate: 'flour lab, baking, baking science',
        videos: [
            [
                'I Baked 100 Chocolate Chip Cookies to Find the Best One',
                '19:26',
                4408129,
                'chocolate chip cookies, cookie recipe, brown butter, food science, experiment, dessert recipes',
            ],
            [
                'Baking Soda vs Baking Powder, Explained',
                '8:12',
                1533904,
                'baking soda, baking powder, baking for beginners, food science, explained, baking mistakes',
            ],
            [
                'Your Sourdough Starter Under a Microscope',
                '12:40',
                721560,
                'sourdough starter, sourdough bread, wild yeast, fermentation, microscope, bread baking',
            ],
            [
                'Gluten Free Baking: Which Flour Works?',
                '15:05',
                389471,
                'gluten free baking, almond flour, rice flour, healthy baking, vegan baking, experiment',
            ],
        ],
    },
    {
        title: 'Small Batch Pantry',
        handle: '@smallbatchpantry',
        about: 'Cheap, quick food for one or two.',
        categoryId: '22',
        subscribers: 318000,
        regions: 'US GB CA IN',
        boilerplate: 'small batch pantry, easy recipes',
        videos: [
            [
                'Banana Bread with What You Already Have',
                '6:18',
                845200,
                'banana bread, baking, easy baking, budget baking, healthy baking, baking recipes, muffins, quick bread',
            ],
            [
                'Vegan Brownies in 20 Minutes',
                '0:58',
                1920340,
                'brownies, fudgy brownies, dairy free, vegan baking, baking, eggless, dessert recipes, shorts',
            ],
            [
                'Holiday Baking Day: Cookies, Pie and Scones',
                '24:31',
                276118,
                'holiday baking, bake with me, chocolate chip cookies, cookie recipe, apple pie, pie crust, cozy baking, scones, cinnamon rolls, vlog',
            ],
            [
                'Air Fryer Banana Bread: Does It Work?',
                '2:49',
                530962,
                'air fryer baking, banana bread, gluten free baking, kitchen hacks, small batch, shorts',
            ],
        ],
    },
];
