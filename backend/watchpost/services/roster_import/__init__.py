"""Roster import. It keeps no state: the preview and the confirmation each read the file."""
