import { indexPhrases } from '../text/words';

// English, French, German and Spanish. Case, accents, spaces and punctuation don't count.
const PHRASES = {
  surname: `surname, surnames, last name, family name, ln, nom de famille, nachname, familienname,
    apellido, apellidos, primer apellido, apellido paterno`,
  secondSurname: 'segundo apellido, apellido materno',
  givenNames: `given name, given names, first name, first names, forename, forenames, fn,
    first and middle names, prénom, prénoms, vorname, vornamen, nombre, nombres`,
  /** The surname on a card that has given names too, and otherwise the whole name. */
  name: `name, names, full name, holder, name of holder, holder's name, cardholder, nom, noms,
    nom complet, nom et prénom, titulaire, inhaber, nombre completo, nombre y apellidos,
    apellidos y nombre, apellidos y nombres, titular`,
  number: `document number, document no, doc no, licence number, licence no,
    license number, license no, lic no, dl no, dln, id number, id no, idn, identity number,
    identity card number, identity card no, permit number, permit no, certificate number,
    certificate no, policy number, policy no, member number, member no, membership number,
    membership no, n° du document, no du document, n° de document, numéro du document,
    numéro de document, n° de carte, numéro de carte, numéro de la carte, n° du permis,
    n° de permis, numéro de permis, n° du titre, numéro du titre, dokumentnummer, dokumentennummer,
    dokument nr, ausweisnummer, ausweis nr, kartennummer, karten nr, führerscheinnummer,
    número de documento, número del documento, n° de documento, núm de documento, documento n°,
    número de tarjeta, número de licencia, número de permiso, dni`,
  /** The number of most cards. An Australian licence has it beside its own. */
  cardNumber: 'card number, card no',
  anyNumber: 'number, no, n°, nr, dl, id, lic, numéro, nummer, núm',
  personalNumber: `personal number, personal no, numéro personnel, persönliche kennnummer,
    número personal, personal identification number, nie`,
  nationality: `nationality, citizenship, country of citizenship, nationalité, nat, citoyenneté,
    staatsangehörigkeit, staatsbürgerschaft, nationalität, nacionalidad`,
  issuingCountry: `issuing country, issuing state, country of issue, pays émetteur,
    pays de délivrance, ausstellungsland, ausstellender staat, país de expedición, país emisor,
    país de emisión`,
  sex: 'sex, gender, sexe, geschlecht, sexo, género',
  birthDate: `date of birth, birth date, dob, born, born on, date and place of birth,
    date de naissance, date de naiss, né le, née le, date et lieu de naissance, geburtsdatum,
    geburtstag, geboren am, geburtstag und ort, fecha de nacimiento, fecha nacimiento, nacimiento`,
  issueDate: `date of issue, issue date, date issued, issued, issued on, iss, valid from,
    date and place of issue, place and date of issue, date de délivrance, délivré le, délivrée le,
    date d'émission, valable du, ausstellungsdatum, ausgestellt am, gültig ab, gültig vom,
    fecha de expedición, fecha de emisión, expedición, emisión, válido desde`,
  expiryDate: `date of expiry, date of expiration, expiry date, expiration date, expiry, expiration,
    expires, expires on, card expires, exp, exp date, valid until, valid to, valid till, valid thru,
    valid through, date d'expiration, date d'expir, expire le, valable jusqu'au, valide jusqu'au,
    fin de validité, date de fin de validité, gültig bis, ablaufdatum, fecha de caducidad,
    fecha de vencimiento, fecha de expiración, caducidad, vencimiento, vence, válido hasta,
    válida hasta`,
  /** The expiry date, or both dates as a range. */
  validity: `valid, validity, validité, date de validité, gültigkeit, gültigkeitsdauer, validez,
    fecha de validez, vigencia`,
  birthPlace: `place of birth, birthplace, country of birth, lieu de naissance, pays de naissance,
    geburtsort, lugar de nacimiento`,
  authority: `authority, issuing authority, issued by, autorité, autorité de délivrance, délivré par,
    délivrée par, behörde, ausstellende behörde, autoridad, expedido por`,
  permitType: `type of permit, permit type, catégorie du titre, cat du titre, type de titre,
    art des titels, tipo de permiso`,
  /** Not read, but they end the value before them and are no value themselves. */
  other: `address, signature, holder's signature, signature of holder, height, hgt, weight, wgt,
    eyes, hair, class, category, dd, restrictions, endorsements, remarks, place of issue,
    name at birth, maiden name, father's name, mother's name, resident since, member since,
    passport no, passport number, phone number, adresse, domicile, signature du titulaire, taille,
    nom d'usage, alternate name, lieu de délivrance, observations, anschrift, unterschrift, größe,
    augenfarbe, geburtsname, künstlername, ausstellungsort, anmerkungen, domicilio, dirección, firma,
    firma del titular, estatura, observaciones, lugar de expedición, núm soporte`,
};

export type LabelKind = keyof typeof PHRASES;

export const LABELS = indexPhrases<LabelKind>(PHRASES);
export const DATE_KINDS: LabelKind[] = ['birthDate', 'issueDate', 'expiryDate', 'validity'];
export const NAME_KINDS: LabelKind[] = ['surname', 'givenNames', 'name'];
