import { DATE_LABELS } from './dateLabels';
import { NAME_LABELS } from './nameLabels';
import { NUMBER_LABELS } from './numberLabels';

/**
 * The languages of the EU and its neighbours. Case, accents, spaces and punctuation don't count.
 * Cards in Greek or Cyrillic, which no engine here reads, repeat their labels in English.
 */
export const LABELS = {
  ...NAME_LABELS,
  ...NUMBER_LABELS,
  ...DATE_LABELS,
  nationality: `nationality, citizenship, country of citizenship, nationalité, nat, citoyenneté,
    staatsangehörigkeit, staatsbürgerschaft, nationalität, nacionalidad, cittadinanza, nazionalità,
    nacionalidade, nationaliteit, obywatelstwo, státní občanství, štátne občianstvo, državljanstvo,
    cetățenie, állampolgárság, nationalitet, nasjonalitet, medborgarskap, kansalaisuus, kodakondsus,
    pilsonība, pilietybė, nazzjonalità, náisiúntacht, uyruğu, shtetësia`,
  issuingCountry: `issuing country, issuing state, country of issue, pays émetteur,
    pays de délivrance, ausstellungsland, ausstellender staat, país de expedición, país emisor,
    país de emisión`,
  sex: `sex, gender, sexe, geschlecht, sexo, género, sesso, geslacht, płeć, pohlaví, pohlavie, spol,
    nem, kön, køn, kjønn, sukupuoli, sugu, dzimums, lytis, sess, gnéas, cinsiyeti, gjinia`,
  birthPlace: `place of birth, birthplace, country of birth, lieu de naissance, pays de naissance,
    geburtsort, lugar de nacimiento, luogo di nascita, local de nascimento, geboorteplaats,
    miejsce urodzenia, místo narození, miesto narodenia, kraj rojstva, mjesto rođenja, loc naștere,
    születési hely, födelseort, fødested, sünnikoht, dzimšanas vieta, gimimo vieta, vendlindja`,
  authority: `authority, issuing authority, issued by, autorité, autorité de délivrance, délivré par,
    délivrée par, behörde, ausstellende behörde, autoridad, expedido por, autorità, instantie,
    organ wydający, vydal, izdala, emisă de, myndighet`,
  address: `address, adresse, domicile, anschrift, domicilio, dirección, indirizzo, morada, adres,
    domiciliu, prebivalište, trvalý pobyt, indirizz`,
  licenceClass: 'class, licence class, categories',
  permitType: `type of permit, permit type, catégorie du titre, cat du titre, type de titre,
    art des titels, tipo de permiso, tipo di permesso, tipo de título, soort vergunning,
    rodzaj zezwolenia, druh povolení`,
  visaCategory: 'visa type, type of visa, evisa type, visa category, visa class, visa subclass',
  entries: `entries, number of entries, no of entries, entry type, type of entry, nombre d'entrées,
    número de entradas, anzahl der einreisen`,
  daysAllowed: `duration of stay, duration of each stay, length of stay, period of stay, stay period,
    stay duration, maximum stay, stay for up to, stays of up to, stay not to exceed,
    durée du séjour, durée de séjour, duración de la estancia, aufenthaltsdauer`,
  /** Not read, but no other label may take their value. */
  other: `signature, holder's signature, signature of holder, signature of bearer, height, hgt,
    weight, wgt, eyes, hair, category, dd, card access number, restrictions, rstr, endorsements,
    conditions, remarks, place of issue, father's name, mother's name, parents' given names,
    patronymic, municipality, blood group, phone number, telephone number, alternate name,
    personal details, personal information, applicant details, applicant information,
    passport details, passport information, signature du titulaire, taille, nom d'usage,
    lieu de délivrance, observations, unterschrift, größe, augenfarbe, künstlername,
    ausstellungsort, anmerkungen, firma, firma del titular, firma del titolare, estatura, statura,
    altura, observaciones, lugar de expedición, assinatura, assinatura do titular, handtekening,
    lengte, imiona rodziców, podpis, potpis, semnătura, aláírás, namnteckning, längd, høyde,
    allkiri, paraksts, parašas`,
};

export type LabelKind = keyof typeof LABELS;

export const isNameKind = (kind: LabelKind): boolean => kind in NAME_LABELS;
export const isNumberKind = (kind: LabelKind): boolean => kind in NUMBER_LABELS;
export const isDateKind = (kind: LabelKind): boolean => kind in DATE_LABELS;
