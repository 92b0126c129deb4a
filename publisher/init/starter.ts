/** The files of a new source. Between them they show each way that rows refer to one another. */
export const STARTER_TEXTS = {
  'wildmark.yaml': `game:
  name: My Game
  publisher: the game's publisher # named in the app's disclaimer
  mapBackground: '#5FA3B8' # the space round the map

# x and y are pixels of map.png, from its top left. To use the game's own coordinates
# instead, say where two places are in both:
# coordinates:
#   - { game: [-500, 500], map: [0, 0] }
#   - { game: [500, -500], map: [2048, 2048] }

# If your tables have other headers, say which column each one is:
# columns:
#   entries: { name_en: name, rarity: tier }

# Any other column of entries becomes a stat, unless it is ignored:
# ignore: [notes]
`,

  'categories.csv': `name,kind,icon,colour
Places,marker,flag-variant,#1F7DB8
Resource nodes,marker,pickaxe,#3C8F3A
Chests,marker,treasure-chest,#B87716
Resources,entry,leaf,#3C8F3A
Tools,entry,hammer,#5B6B91
`,

  'entries.csv': `name,category,tier,description,Weight,Durability
Log,Resources,0,"Straight pine, still smelling of resin.",4,
Plank,Resources,1,Sawn and ready to build with.,1.5,
Iron Ore,Resources,1,Rust-red stone from the northern crags.,3,
Iron Axe,Tools,2,Fells a pine in five strokes.,2.5,120
`,

  'recipes.csv': `output,quantity,ingredients,station
Plank,2,3 x Log,Sawhorse
Iron Axe,1,2 x Plank; 4 x Iron Ore,Forge
`,

  'markers.csv': `name,category,x,y,description,entry,collectible
Landing,Places,1010,1560,Where the boat put you ashore.,,no
Old Beacon,Places,1560,900,Its fire has been out for years.,,no
Pine Stand,Resource nodes,640,1090,,Log,no
Iron Vein,Resource nodes,900,640,At the foot of the crag.,Iron Ore,yes
Iron Vein,Resource nodes,1190,590,On a ledge. Climb from the east.,Iron Ore,yes
Keeper's Chest,Chests,1440,1130,Under the loose flagstone.,Iron Axe,yes
`,

  'labels.csv': `text,x,y
First Island,1050,1000
`,

  'quests.csv': `name,description
An Edge of Your Own,Make the tool that makes all the others.
`,

  'objectives.csv': `quest,text,markers
An Edge of Your Own,Gather logs in the pine stand,Pine Stand
An Edge of Your Own,Mine iron in the northern crags,
An Edge of Your Own,Forge an axe at the beacon,Old Beacon
`,

  'lore/1-keepers-log.md': `---
title: The Keeper's Log
marker: Old Beacon
---

No ship in forty nights. I have put my [axe](/entry/iron-axe) somewhere dry and let the fire die.

![The keeper's axe](iron-axe.png)
`,
};

const coast =
  'M1010 1640C760 1720 640 1500 470 1400S250 1050 400 860 520 440 800 390s420-60 560 90 ' +
  '380 230 370 470-130 300-230 450-300 180-490 240Z';
const pine = ([x, y]: number[]) => `<path d="M${x} ${y}l45 110h-90z" fill="#3F7A45"/>`;
const crag = ([x, y]: number[]) =>
  `<path d="M${x} ${y}l110 170h-220z" fill="#8C8577"/><path d="M${x} ${y}l110 170h-80z" fill="#6F695E"/>`;
const row = (count: number, x: number, y: number, step: number) =>
  Array.from({ length: count }, (_, at) => [x + at * step, y + (at % 2) * 45]);

const svg = (side: number, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${body}</svg>`;

/** Drawings, which are written as PNG. */
export const STARTER_PICTURES = {
  'map.png': svg(
    2048,
    `<rect width="2048" height="2048" fill="#5FA3B8"/>
    <path d="${coast}" stroke="#86BFCB" stroke-width="190"/>
    <path d="${coast}" fill="#9DBB7A" stroke="#EADCB8" stroke-width="70"/>
    <path d="M1010 1560q20-280 250-380t300-280" fill="none" stroke="#7A6A3A" stroke-width="10" stroke-dasharray="30 22"/>
    ${row(4, 800, 460, 150).map(crag).join('')}
    ${[...row(4, 500, 900, 85), ...row(5, 450, 1060, 85), ...row(3, 580, 1220, 85)].map(pine).join('')}`,
  ),
  'pictures/iron-axe.png': svg(
    256,
    `<path d="M66 222 158 44" stroke="#9A6B3C" stroke-width="20" stroke-linecap="round"/>
    <path d="m126 52 56 24 46-2q2 58-44 88l-24-40-52-32z" fill="#7F8C9B"/>`,
  ),
};
