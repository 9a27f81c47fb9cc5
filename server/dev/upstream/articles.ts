// Invented articles about the fixture albums and the stress releases.
import type { StandInArticle } from './wikipedia-stand-in.ts';

export const ARTICLES: StandInArticle[] = [
  {
    title: 'Marmalade Hours',
    shortDescription: '1974 studio album by Odile Varga Quintet',
    redirects: ['Marmalade Hours (song)', 'Café Meridian'],
    text: `Marmalade Hours is the second studio album by the Odile Varga Quintet, released in September 1974 on Sundial Records. It was recorded in Lyon in three overnight sessions and is named for the colour of the studio's windows at dawn, when the band had to hand the room back.
The record sold slowly and was deleted within two years. Disc jockeys rediscovered it in the 1990s, and it is now the best known of Varga's five albums.

== Background ==
Varga had spent six years as the house pianist of a hotel ballroom when she formed the quintet in 1971. Their debut, a set of standards, satisfied nobody. For its successor she brought in only her own tunes and one by the saxophonist Tobias Achebe, and exchanged the grand piano for a borrowed Rhodes with a sticking F sharp, which she wrote around.

== Recording ==
Sundial could afford Studio Belvédère only between midnight and six. The engineer Sabine Thorel set the musicians in a circle without headphones, put the drums behind a wardrobe and recorded straight to eight-track. Four of the six pieces are first takes.

=== The tram ===
The first tram of the morning passed directly beneath the studio at ten past five and could be heard on every microphone. Rather than stop for it, the band timed the opening track to end as it arrived.

== Reception ==
The few reviews at the time found the album pleasant and slight. Later writers have valued the same restraint, and have singled out Marisol Quaye's bass for carrying melodies that the horns only hint at.

== Track listing ==

== References ==`,
  },
  {
    title: 'Apricot Light',
    shortDescription: '1974 single by Odile Varga Quintet',
    text: `"Apricot Light" is an instrumental by the Odile Varga Quintet from their 1974 album Marmalade Hours. It is the only track on which Tobias Achebe plays flute, doubling a flugelhorn line by the guest Casimir Boateng.

== Composition ==
Varga wrote the tune on the back of a hotel menu. It circles four chords and never returns to its opening phrase, a habit she put down to having lost the first page.`,
  },
  {
    title: 'Salt & Rain',
    shortDescription: '1974 song by Odile Varga Quintet',
    text: `"Salt & Rain" is a song by the Odile Varga Quintet that opens the second side of Marmalade Hours. Its wordless vocal is by Lucienne Marsh, the studio's night receptionist, who was overheard humming the bass line and recorded it in her coat.`,
  },
  {
    title: 'Night Ferry Atlas',
    shortDescription: '1983 studio album by Halden Signal',
    text: `Night Ferry Atlas is the debut studio album by the Norwegian electronic duo Halden Signal, released in March 1983 on Low Tide. Its six pieces follow one overnight crossing of the Skagerrak, from departure to landfall.

== Background ==
Ingrid Solvang worked as a ship's radio officer and taped the engine room, the car deck and the weather forecasts on her breaks. Pål Eikeland, who repaired navigation equipment, built most of the duo's synthesizer from its spare parts.

== Recording ==
The album was assembled in an unheated net loft during one winter. Its oscillators drifted as the room warmed up, so each piece had to be finished before noon. The longest tape loop ran out of the door and around a mooring post.

== Legacy ==
The ferry line played the record in its lounges until the route closed in 1998. Passengers on the final sailing were given the remaining copies.`,
  },
  {
    title: 'Radar Bloom',
    shortDescription: '1983 single by Halden Signal',
    text: `"Radar Bloom" is a single by Halden Signal from Night Ferry Atlas. Its pulse is the sweep of the ship's radar, picked up as interference on Solvang's recorder. The voice near the end reads a gale warning that proved to be wrong.`,
  },
  {
    title: 'Slack Water',
    shortDescription: 'Period without tidal current',
    text: 'Slack water is the short period between tides in which the water does not move either way.',
  },
  {
    title: 'Field Notes from Fernhollow',
    shortDescription: '2019 studio album by Wren Okafor',
    text: `Field Notes from Fernhollow is the first album by the English folk musician Wren Okafor, released in October 2019. Okafor wrote one song for each season of a year spent surveying hedgerows, and recorded all four at a kitchen table with the window open.`,
  },
  {
    title: 'Everybody in the Building',
    shortDescription: '1979 studio album by the Corinth Street Orchestra',
    text: `Everybody in the Building is a 1979 album by the Corinth Street Orchestra. Its producer invited every tenant of a rehearsal building to take part, and 115 of them did.

== Recording ==
The stairwell served as the echo chamber. Sections were recorded floor by floor, conducted over the intercom.`,
  },
  {
    title: 'Mayonaka no Suizokukan',
    shortDescription: '1982 studio album by Kasumi Tachibana',
    redirects: ['真夜中の水族館'],
    text: `Mayonaka no Suizokukan (真夜中の水族館, "Midnight Aquarium") is the third studio album by the Japanese singer Kasumi Tachibana, released in June 1982. She wrote its lyrics while working evenings at the ticket desk of an aquarium.`,
  },
];
