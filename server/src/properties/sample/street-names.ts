const FIRST_WORDS =
  `Amber Antler Arroyo Ashen Basalt Bramble Brindle Calico Cedar Cholla Cinder Cobalt Copper Coyote Dapple
  Dusty Ember Fallow Finch Flint Garnet Gecko Gilded Harrier Hazel Heron Indigo Ivory Jasper Juniper Kestrel Kiln Lantern
  Larkspur Mallow Marigold Mica Nettle Nickel Ochre Onyx Opal Pewter Pinyon Quail Quartz Raven Russet Saddle Saffron
  Sorrel Tamarisk Tawny Thistle Topaz Umber Vesper Whistler Willow Wren Yarrow`.split(/\s+/);
const SECOND_WORDS =
  `Arch Basin Bell Bend Bloom Bluff Branch Brook Butte Cairn Canyon Crest Dune Feather Field Flats Ford
  Garden Gate Glen Grove Gulch Haven Hill Hollow Knoll Ledge Mill Moon Nest Orchard Pass Peak Ranch Reach Rise Rock Shade
  Sky Song Spring Spur Star Stone Vale Wash Well`.split(/\s+/);
const TYPES = ['St', 'Ave', 'Dr', 'Ln', 'Way', 'Rd', 'Cir'];

/** The lists' lengths share no factor, so a name first repeats after their product, about 20,000 streets. */
export function streetName(index: number): string {
  return [FIRST_WORDS, SECOND_WORDS, TYPES].map((words) => words[(index * 11) % words.length]).join(' ');
}
