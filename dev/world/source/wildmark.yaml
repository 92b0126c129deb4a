# map.jpg and pictures/ are drawn by ../build.ts. A picture is drawn from its name:
# <game-icons name>--<tint>.webp for a thing, spot--<marker id>.webp for a place.
game:
  name: Tarnhallow
  publisher: Example Games
  sample: true
  mapBackground: '#1F5673'
  credits:
    - Tarnhallow, its map and its people were invented for Wildmark.
    - Entry pictures are drawn from game-icons.net (Lorc, Delapouite and contributors), CC BY 3.0.
