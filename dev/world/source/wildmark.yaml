game:
  name: Tarnhallow
  publisher: Example Games
  sample: true
  mapBackground: '#1F5673'
  credits:
    - Tarnhallow, its map and its people were invented for Wildmark.
    - Entry pictures are drawn from game-icons.net (Lorc, Delapouite and contributors), CC BY 3.0.
