export const NAME_LABELS = {
  surname: `surname, surnames, last name, family name, ln, nom de famille, nachname, familienname,
    apellido, apellidos, primer apellido, apellido paterno, cognome, apelido, apelidos, sobrenome,
    achternaam, nazwisko, příjmení, priezvisko, priimek, prezime, nume, nume de familie, vezetéknév,
    családi név, efternamn, efternavn, etternavn, sukunimi, perekonnanimi, uzvārds, pavardė, kunjom,
    sloinne, kenninafn, soyadı, mbiemri`,
  secondSurname: 'segundo apellido, apellido materno',
  givenNames: `given name, given names, first name, first names, forename, forenames, fn,
    first and middle names, first given name, other names, prénom, prénoms, vorname, vornamen,
    nombre, nombres, nome, nomes, nome próprio, voornaam, voornamen, imię, imiona, jméno, meno, ime,
    prenume, utónév, förnamn, fornavn, fornavne, etunimet, eesnimi, eesnimed, vārds, vardas,
    ismijiet, túsainm, eiginnafn, adı, emri, prenombres`,
  middleName: 'middle name, middle names, gitnang apelyido',
  /** The surname on a card that has given names too, and otherwise the whole name. */
  name: 'name, names, namen, nom, noms, naam, namn, navn, nimi, név, isem',
  /** The whole name, with the surname last. */
  fullName: `full name, holder, name of holder, holder's name, cardholder, nom complet, titulaire,
    inhaber, nombre completo, nombre y apellidos, titular, nome completo, imię i nazwisko,
    name and surname, applicant name, applicant's name, name of applicant, visa holder,
    policyholder, policyholder name, insured, insured person, insured persons, insured name,
    name of insured, member name, traveller name, traveler name, versicherte person,
    versicherungsnehmer, assuré, asegurado, assicurato, verzekerde`,
  /** The whole name, with the surname first. So is any surname's label followed by the given names'. */
  bothNames: 'surname and name, családi és utónév',
  birthName: `name at birth, birth name, maiden name, surname at birth, geburtsname,
    nom de naissance, nazwisko rodowe, rodné příjmení, rodné priezvisko, születési név`,
};
