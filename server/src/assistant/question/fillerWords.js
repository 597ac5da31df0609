// Words that change nothing in any answer. A word that could name a thing or a property, or limit
// or negate the question, does not belong here: outside the vocabulary, it is searched for or
// refused.
export const FILLER_WORDS = [
  // Articles, pronouns and quantifiers
  `a, an, the, this, my, our, your, his, her, their, its, me, i, we, us, you, mine, ours, yours, myself,
    what, which, much, many, there, here, thing, stuff, something, anything, everything, any, some, all,
    every, each, whole, entire, full, single, else, other, another, such, anything that, something that,
    everything that, things like, u, ur, y`,
  // Auxiliaries
  `is, are, r, am, be, been, being, do, has, have, having, can, could, would, may, might, shall, able,
    ive, im, id, ill, whats, whens, thats, theres, hows`,
  // Prepositions and conjunctions
  `to, of, on, in, for, at, by, with, w, from, about, into, onto, over, up, ups, out, off, down, back, per,
    as, so, if, but, during, across, around, within, through, thru, throughout, between, among, towards,
    toward, regarding, concerning, related, though, even, anyway`,
  // Asking
  `please, pls, plz, kindly, sorry, yes, um, hmm, oh, ah, well, tell, told, give, gave, given, give me, get me,
    remind me, let, know, need to know, i need the, i need a, i need my, want, wanna, like, like to, love,
    wish, hope, wonder, wondering, curious, check, look, looking, look like, say, said, think, guess,
    reckon, remember, recall, forget, forgot, sure, aware, worry, idea, question, answer, calculate,
    work out, figure, find out, see if, pull up, bring up, provide, share, not remember, not recall,
    not know, not sure, cant remember, dont remember, dont know, no idea, or not, info, information,
    detail, data, quick, brief, short, general`,
  // Verbs that only link the owner to the subject
  `get, got, gotten, getting, go, goes, going, went, gone, take, took, taken, taking, make, made, put,
    keep, kept, keeping, run, ran, running, own, owned, owning, ownership, buy, bought, buying, purchased,
    come, came, coming, end up, ended up, visit, visited, stop, carried, performed, added, shown, showing,
    happen, incurred, accumulated, achieve, achieved, manage, managed, averaged out, reach, reached, sit,
    sitting, read, reads, eat, ate, eaten, sunk, blew, blown, dropped, thrown, poured, pumped, sent, saw,
    seen, brought, found, received, require, worked`,
  // What every question is about
  `logbook, on file, car, vehicle, auto, item, task, session, appointment, time, date, period, past, long,
    set of, pair of, sort of, kind of, type of, way, lot, a bit`,
  // Adverbs
  `now, right now, current, currently, presently, at present, at the moment, these days, nowadays, so far,
    thus far, to date, until now, up to now, up until now, still, already, yet, again, at once, some time,
    sometime, previously, finally, combined, together, grand, very, quite, really, too, real, actual,
    actually, rough, roughly, approx, approximately, exact, exactly, precisely, generally, basically,
    simply, quickly, briefly, honestly, possibly, probably, maybe, perhaps, totally, fully`,
].join(',');
