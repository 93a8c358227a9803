// Hermes lacks these, and Node would hide that.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
