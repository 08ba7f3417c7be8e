export const ARCHIVE_README = `Your Spoorline data

profile.json   Your account and settings.
dogs/          For each dog: its details (.json), its log (.csv) and its photo (.jpg).
trails/        For each trail: its route and markers (.gpx) and its details (.json).
walks/         For each walk: its route (.gpx) and its results, notes and weather (.json).

The .csv files open in a spreadsheet. The .gpx files open in map apps, and in Spoorline
with Import file. Map apps show the route of a hidden trail too.

In the .json files, units are metric, times are milliseconds since 1970 (UTC), and a walk
names its trail and dog by their "id".
`;
